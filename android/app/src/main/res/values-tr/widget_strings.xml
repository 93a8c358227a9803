<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">Sıradaki etkinlik</string>
    <string name="widget_medium_name">Yaklaşan etkinlikler</string>
    <string name="widget_small_description">Sıradaki etkinliğinize kalan günleri sayın.</string>
    <string name="widget_medium_description">Yaklaşan etkinliklerinize kalan günleri sayın.</string>
</resources>
