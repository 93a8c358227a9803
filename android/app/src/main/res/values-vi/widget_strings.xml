<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">Sự kiện tiếp theo</string>
    <string name="widget_medium_name">Sự kiện sắp tới</string>
    <string name="widget_small_description">Đếm ngày đến sự kiện tiếp theo của bạn.</string>
    <string name="widget_medium_description">Đếm ngày đến các sự kiện sắp tới của bạn.</string>
</resources>
