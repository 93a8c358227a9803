<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">رویداد بعدی</string>
    <string name="widget_medium_name">رویدادهای پیش رو</string>
    <string name="widget_small_description">روزهای مانده تا رویداد بعدی را بشمارید.</string>
    <string name="widget_medium_description">روزهای مانده تا رویدادهای بعدی را بشمارید.</string>
</resources>
