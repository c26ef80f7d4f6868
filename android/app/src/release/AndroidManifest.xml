<?xml version="1.0" encoding="utf-8"?>
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- The app makes no request: the Play Store app handles billing, and the browser opens shops. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
