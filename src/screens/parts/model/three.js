// On a phone, @react-three/fiber requires three's CommonJS build. An `import` would resolve to the
// ES module build, and the app would bundle and evaluate the library twice.
module.exports = require('three');
