import type { Reporter, TestCase, TestResult } from '@playwright/test/reporter';

/** Says how much was pressed, and fails a crawl that pressed nothing. */
export default class CrawlReporter implements Reporter {
  private readonly states: Record<string, Record<string, number>> = {};
  private wholeCrawl = false;

  onTestEnd(test: TestCase, { annotations }: TestResult) {
    this.wholeCrawl ||= test.parent.project()?.name === 'crawl';
    for (const { description } of annotations.filter(({ type }) => type === 'crawl')) {
      const [state, tally] = JSON.parse(description!);
      this.states[state] = tally;
    }
  }

  async onEnd() {
    const tallies = Object.values(this.states);
    if (!this.wholeCrawl && tallies.length === 0) return;
    const sum = (count: string) => tallies.reduce((total, tally) => total + tally[count], 0);
    console.table(this.states);
    console.log(
      `Crawled ${tallies.length} states with ${sum('found')} controls: ` +
        `pressed ${sum('pressed')}, and ${sum('twice')} of them twice as well.`,
    );
    return sum('pressed') === 0 ? { status: 'failed' as const } : undefined;
  }
}
