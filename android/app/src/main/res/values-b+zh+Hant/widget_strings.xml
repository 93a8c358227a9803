<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">下一個事件</string>
    <string name="widget_medium_name">即將到來的事件</string>
    <string name="widget_small_description">查看距離下一個事件還有幾天。</string>
    <string name="widget_medium_description">查看距離接下來的事件還有幾天。</string>
</resources>
