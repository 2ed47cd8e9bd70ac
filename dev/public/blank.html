<!doctype html>
<!-- Browser tests seed this origin's storage from here, while the app is not running. -->
<title>Blank page</title>
