const { stopProcess } = require('../../dev/scripts/processes');

module.exports = () => stopProcess(globalThis.serverProcess);
