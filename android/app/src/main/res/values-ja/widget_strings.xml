<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">次のイベント</string>
    <string name="widget_medium_name">今後のイベント</string>
    <string name="widget_small_description">次のイベントまでの日数を表示します。</string>
    <string name="widget_medium_description">今後のイベントまでの日数を表示します。</string>
</resources>
