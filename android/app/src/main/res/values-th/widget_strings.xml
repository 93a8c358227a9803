<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">กิจกรรมถัดไป</string>
    <string name="widget_medium_name">กิจกรรมที่จะมาถึง</string>
    <string name="widget_small_description">นับวันถอยหลังสู่กิจกรรมถัดไปของคุณ</string>
    <string name="widget_medium_description">นับวันถอยหลังสู่กิจกรรมที่จะมาถึงของคุณ</string>
</resources>
