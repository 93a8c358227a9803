<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">Volgende gebeurtenis</string>
    <string name="widget_medium_name">Komende gebeurtenissen</string>
    <string name="widget_small_description">Tel de dagen tot je volgende gebeurtenis.</string>
    <string name="widget_medium_description">Tel de dagen tot je komende gebeurtenissen.</string>
</resources>
