// Loaded ahead of a server under test, to report its memory on request.
process.on('message', () => {
  process.send({ now: process.memoryUsage.rss(), peak: process.resourceUsage().maxRSS * 1024 });
});
process.channel.unref();
