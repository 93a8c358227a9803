<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">المناسبة التالية</string>
    <string name="widget_medium_name">المناسبات القادمة</string>
    <string name="widget_small_description">عُدّ الأيام حتى مناسبتك التالية.</string>
    <string name="widget_medium_description">عُدّ الأيام حتى مناسباتك القادمة.</string>
</resources>
