<!doctype html>
<title>The browser tests keep a tab open here</title>
