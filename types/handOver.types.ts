/** Passing the user's work to another app. Each rejects on failure, and resolves with a message if no sheet opened. */
export interface HandOver {
    text(message: string): Promise<string | undefined>;
    csv(fileName: string, content: string): Promise<string | undefined>;
}
