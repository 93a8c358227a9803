<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">পরবর্তী ইভেন্ট</string>
    <string name="widget_medium_name">আসন্ন ইভেন্ট</string>
    <string name="widget_small_description">আপনার পরবর্তী ইভেন্টের দিন গুনুন।</string>
    <string name="widget_medium_description">আপনার আসন্ন ইভেন্টগুলোর দিন গুনুন।</string>
</resources>
