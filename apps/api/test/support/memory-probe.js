// Loaded ahead of a server under test. Reports how far its memory has grown since it was first asked.
// It samples, because the peak that Linux keeps starts at the size of the parent process.
let start;
let peak = 0;

process.once('message', () => {
  start = process.memoryUsage.rss();
  setInterval(() => (peak = Math.max(peak, process.memoryUsage.rss())), 2).unref();
});
process.on('message', () => process.send(peak - start));
process.channel.unref();
