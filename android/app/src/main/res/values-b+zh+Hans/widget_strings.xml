<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">下一个事件</string>
    <string name="widget_medium_name">即将到来的事件</string>
    <string name="widget_small_description">查看距下一个事件还有几天。</string>
    <string name="widget_medium_description">查看距接下来的事件还有几天。</string>
</resources>
