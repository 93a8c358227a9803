<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">Następne wydarzenie</string>
    <string name="widget_medium_name">Nadchodzące wydarzenia</string>
    <string name="widget_small_description">Odliczaj dni do następnego wydarzenia.</string>
    <string name="widget_medium_description">Odliczaj dni do nadchodzących wydarzeń.</string>
</resources>
