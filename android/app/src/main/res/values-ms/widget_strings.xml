<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">Acara seterusnya</string>
    <string name="widget_medium_name">Acara akan datang</string>
    <string name="widget_small_description">Kira hari ke acara anda yang seterusnya.</string>
    <string name="widget_medium_description">Kira hari ke acara-acara anda yang akan datang.</string>
</resources>
