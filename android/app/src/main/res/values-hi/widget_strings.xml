<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_small_name">अगला इवेंट</string>
    <string name="widget_medium_name">आने वाले इवेंट</string>
    <string name="widget_small_description">अपने अगले इवेंट तक के दिन गिनें।</string>
    <string name="widget_medium_description">अपने आने वाले इवेंट तक के दिन गिनें।</string>
</resources>
