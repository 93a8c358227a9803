<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">다음 일정</string>
    <string name="widget_medium_name">다가오는 일정</string>
    <string name="widget_small_description">다음 일정까지 남은 날을 확인하세요.</string>
    <string name="widget_medium_description">다가오는 일정까지 남은 날을 확인하세요.</string>
</resources>
