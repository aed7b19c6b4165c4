// Preloaded into the server, whose clock then runs on from the tests' starting instant.
const realNow = Date.now;
const offset = Number(process.env.STARTS_AT) - realNow();
Date.now = () => realNow() + offset;
