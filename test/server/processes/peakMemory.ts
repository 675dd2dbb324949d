// Loaded into a server process, to print the most memory that it held. V8's own cap leaves out
// buffers, and the system's figure for the peak can be inherited from the parent process.
let peak = 0;
setInterval(() => (peak = Math.max(peak, process.memoryUsage.rss())), 10).unref();
process.on("exit", () => console.log(`Peak memory: ${Math.round(peak / 1e6)} MB`));
