// Preloaded into the server under test. Its clock keeps running, from wherever the test has put it.
const realNow = Date.now;
let offset = Number(process.env.CLOCK_OFFSET_MS);

Date.now = () => realNow() + offset;

process.on('message', (next) => {
    offset = next;
    process.send('set');
});
// A server never outlives its test run.
process.on('disconnect', () => process.exit());
