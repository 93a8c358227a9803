<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">Ближайшее событие</string>
    <string name="widget_medium_name">Предстоящие события</string>
    <string name="widget_small_description">Считайте дни до ближайшего события.</string>
    <string name="widget_medium_description">Считайте дни до предстоящих событий.</string>
</resources>
