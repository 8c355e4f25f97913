// Its tables of emoji take longer to load than most commands take to work. Only CommonJS can put that off and
// stay synchronous.
module.exports = () => require('wrap-ansi').default;
