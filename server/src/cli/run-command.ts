/** Runs an entry point. A failure prints its message, without a stack trace, and exits with 1. */
export const runCommand = async (
    command: () => Promise<void>,
): Promise<void> => {
    try {
        await command()
    } catch (error) {
        const { message, code } = error as NodeJS.ErrnoException
        console.error(message || code)
        process.exit(1)
    }
}
