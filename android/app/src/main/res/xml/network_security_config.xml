<?xml version="1.0" encoding="utf-8"?>
<!--
    Local devices often have no TLS, or a certificate from the user's own CA. Add no domain-config:
    with one, Android rejects the two-argument checkServerTrusted call that CertificateTrust makes.
-->
<network-security-config xmlns:tools="http://schemas.android.com/tools">
    <base-config
        cleartextTrafficPermitted="true"
        tools:ignore="InsecureBaseConfiguration">
        <trust-anchors>
            <certificates src="system" />
            <certificates
                src="user"
                tools:ignore="AcceptsUserCertificates" />
        </trust-anchors>
    </base-config>
</network-security-config>
