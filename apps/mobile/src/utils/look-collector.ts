/** The codes of one camera frame arrive as separate events, within this time of each other. */
const SAME_FRAME_MS = 40;
const EMPTY_LOOK_MS = 200;
/** A camera that has just started sees nothing until it has focused, which is not looking away. */
const FOCUSING_MS = 1000;

/** A phone reports codes one by one, and says nothing when it sees none. This makes whole looks of that. */
export class LookCollector {
  private readonly gathered = new Set<string>();
  private isRunning = false;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly onLook: (texts: string[]) => void) {}

  start(): void {
    this.isRunning = true;
    if (this.gathered.size === 0) this.reportAfter(FOCUSING_MS);
  }

  add(texts: string[]): void {
    if (this.gathered.size === 0) this.reportAfter(SAME_FRAME_MS);
    for (const text of texts) this.gathered.add(text);
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.timer);
    this.gathered.clear();
  }

  private reportAfter(delay: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      const texts = [...this.gathered];
      this.gathered.clear();
      if (this.isRunning) this.reportAfter(EMPTY_LOOK_MS);
      this.onLook(texts);
    }, delay);
  }
}
