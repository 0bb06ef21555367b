/** Leaves most of a 60 Hz frame for taps and rendering. */
const SLICE_MS = 5;
/** Lets the tap that caused the computation paint first. */
const START_DELAY_MS = 120;

/** Advances `computation` in short slices, starting in a later task. Returns the cancel function. */
export function runInSlices<Value>(
  computation: Iterator<void, Value>,
  onComplete: (value: Value) => void,
): () => void {
  let timer = setTimeout(runSlice, START_DELAY_MS);

  function runSlice() {
    const deadline = Date.now() + SLICE_MS;
    let result = computation.next();
    while (!result.done && Date.now() < deadline) result = computation.next();
    if (result.done) onComplete(result.value);
    else timer = setTimeout(runSlice, 0);
  }

  return () => clearTimeout(timer);
}
