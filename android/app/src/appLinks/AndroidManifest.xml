<!-- Merged into a release build when settings.json names a linkDomain. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <application>
        <activity android:name=".MainActivity" android:exported="true">
            <intent-filter android:autoVerify="true">
                <action android:name="android.intent.action.VIEW" />
                <category android:name="android.intent.category.DEFAULT" />
                <category android:name="android.intent.category.BROWSABLE" />
                <data android:scheme="https" />
                <data android:host="${linkDomain}" />
                <data android:pathPrefix="/listing/" />
                <data android:pathPrefix="/seller/" />
                <data android:path="/search" />
            </intent-filter>
        </activity>
    </application>
</manifest>
