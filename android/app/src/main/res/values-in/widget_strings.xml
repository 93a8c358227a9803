<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">Acara berikutnya</string>
    <string name="widget_medium_name">Acara mendatang</string>
    <string name="widget_small_description">Hitung hari menuju acara berikutnya.</string>
    <string name="widget_medium_description">Hitung hari menuju acara-acara mendatang.</string>
</resources>
