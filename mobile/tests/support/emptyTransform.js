module.exports = { process: () => ({ code: '' }) }
