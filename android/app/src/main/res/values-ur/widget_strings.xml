<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">اگلا ایونٹ</string>
    <string name="widget_medium_name">آنے والے ایونٹس</string>
    <string name="widget_small_description">اپنے اگلے ایونٹ تک کے دن گنیں۔</string>
    <string name="widget_medium_description">اپنے آنے والے ایونٹس تک کے دن گنیں۔</string>
</resources>
