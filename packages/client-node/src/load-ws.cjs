// Most commands open no socket, and this loads all of Node's TLS and compression. Only CommonJS can put that off and
// stay synchronous.
module.exports = () => require('ws');
