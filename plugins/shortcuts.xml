<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:app="http://schemas.android.com/apk/res-auto">

  <shortcut
    android:shortcutId="scan"
    android:icon="@drawable/shortcut_scan"
    android:shortcutShortLabel="@string/shortcut_scan">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="stampfold://scan"
      android:targetClass="${applicationId}.MainActivity"
      android:targetPackage="${applicationId}" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_scan_names" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:shortcutId="next"
    android:icon="@drawable/shortcut_next"
    android:shortcutShortLabel="@string/shortcut_next">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="stampfold://expiry?q=next&amp;show=document"
      android:targetClass="${applicationId}.MainActivity"
      android:targetPackage="${applicationId}" />
  </shortcut>

  <shortcut
    android:shortcutId="expiry"
    android:icon="@drawable/shortcut_expiry"
    android:shortcutShortLabel="@string/shortcut_expiry">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="stampfold://expiry"
      android:targetClass="${applicationId}.MainActivity"
      android:targetPackage="${applicationId}" />
  </shortcut>

  <!-- "Open my passport in Stampfold". A name that no shortcut claims is taken for a document's. -->
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <intent android:action="android.intent.action.VIEW" android:targetPackage="${applicationId}">
      <url-template android:value="stampfold://expiry?show=document{&amp;q}" />
      <parameter android:name="feature" android:key="q" />
    </intent>
  </capability>

  <!-- "Search for Maya's visa in Stampfold" -->
  <capability android:name="actions.intent.GET_THING">
    <intent android:action="android.intent.action.VIEW" android:targetPackage="${applicationId}">
      <url-template android:value="stampfold://expiry?show=document{&amp;q}" />
      <parameter android:name="thing.name" android:key="q" />
    </intent>
  </capability>

  <capability
    android:name="custom.actions.intent.CHECK_EXPIRY"
    app:queryPatterns="@array/check_expiry_questions">
    <intent android:action="android.intent.action.VIEW" android:targetPackage="${applicationId}">
      <url-template android:value="stampfold://expiry{?q}" />
      <parameter android:name="document" android:key="q" android:mimeType="https://schema.org/Text" />
    </intent>
  </capability>
</shortcuts>
