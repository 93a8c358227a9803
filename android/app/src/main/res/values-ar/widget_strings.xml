<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">الحدث التالي</string>
    <string name="widget_medium_name">الأحداث القادمة</string>
    <string name="widget_small_description">عُدّ الأيام حتى حدثك التالي.</string>
    <string name="widget_medium_description">عُدّ الأيام حتى أحداثك القادمة.</string>
</resources>
