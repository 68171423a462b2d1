/** Runs `task` once the next frame is on screen. Returns the way to cancel it. */
export function afterPaint(task: () => void): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
        timer = setTimeout(task);
    });
    return () => {
        cancelAnimationFrame(frame);
        clearTimeout(timer);
    };
}
