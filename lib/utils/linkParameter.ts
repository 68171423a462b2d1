/** The text in an address's `link` parameters. A share can fill two: one with its text, and one with its URL. */
export function linkParameter(address: string): string {
    const query = /\?(.*)/s.exec(address)?.[1] ?? '';
    // A link that was not encoded brings its own parameters, which belong to it.
    const whole = query.replace(
        /((?:^|&)link=[^&?]*\?)(.*)/s,
        (_, start: string, rest: string) => start + rest.replaceAll('&', '%26'),
    );
    return new URLSearchParams(whole).getAll('link').join(' ').trim();
}
