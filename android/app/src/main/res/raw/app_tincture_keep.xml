<?xml version="1.0" encoding="utf-8"?>
<!-- Notifee looks up the icon by name. Metro writes its own keep.xml, which covers the scene model. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification" />
