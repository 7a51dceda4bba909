<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="shortcut_scan">Scan a document</string>
  <string name="shortcut_next">Next to expire</string>
  <string name="shortcut_expiry">Expiry dates</string>

  <string-array name="shortcut_scan_names">
    <item>scan</item>
    <item>scanner</item>
    <item>the scanner</item>
    <item>scan a document</item>
    <item>scan a passport</item>
  </string-array>

  <string-array name="check_expiry_questions">
    <item>when does $document expire</item>
    <item>when will $document expire</item>
    <item>when does $document run out</item>
    <item>how long is $document valid</item>
    <item>check the expiration date of $document</item>
  </string-array>
</resources>
