<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <!-- This file cannot express an address range, so the app's address parser
         limits plain HTTP to private addresses. -->
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <!-- A home server often has a certificate from a private CA. -->
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
