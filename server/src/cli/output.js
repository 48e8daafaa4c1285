import { SingleBar } from 'cli-progress';

const LOG_INTERVAL_MS = 60_000;

/** Calls `operation(progress)`, which draws a bar on stderr once it is started. */
export async function withProgressBar(operation) {
  const bar = new SingleBar({
    format: '{bar} {percentage}%  {value}/{total} files  {eta_formatted} left',
    // Photos and videos differ so much that a short window misleads.
    etaBuffer: 500,
    noTTYOutput: true,
    notTTYSchedule: LOG_INTERVAL_MS,
    // Without wrapping, a Ctrl-C would leave the terminal in that mode.
    linewrap: true,
    emptyOnZero: true,
  });
  const progress = {
    start(fileCount) {
      bar.stop();
      bar.start(fileCount, 0);
    },
    increment: (fileCount = 1) => bar.increment(fileCount),
  };
  return operation(progress).finally(() => bar.stop());
}

export function formatCount(count, noun) {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

// A file name can hold a terminal's escape sequences.
function printLine(text) {
  console.log(text.replace(/\p{Cc}/gu, '?'));
}

/** Prints `heading` and the sorted `lines` below it, unless there are none. */
export function printList(heading, lines) {
  if (lines.length > 0) {
    printLine(`${heading}:`);
    lines.toSorted().forEach(line => printLine(`  ${line}`));
  }
}

/** Prints each `{ path, reason }` and `advice`, and makes the exit code 1. */
export function reportProblems(problems, advice) {
  if (problems.length > 0) {
    printList(
      formatCount(problems.length, 'damaged original'),
      problems.map(({ path, reason }) => `${path}: ${reason}`),
    );
    console.log(advice);
    process.exitCode = 1;
  }
}
