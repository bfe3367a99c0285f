const STALL_MS = 15_000;

/** A transfer may take as long as it needs on a weak signal, so long as it keeps moving. */
export function watchForStall(giveUp: () => void) {
  let timer = setTimeout(giveUp, STALL_MS);
  const stop = () => clearTimeout(timer);
  const moved = () => {
    stop();
    timer = setTimeout(giveUp, STALL_MS);
  };
  return { moved, stop };
}
