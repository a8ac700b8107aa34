const APP_SOURCE_PATTERN = /^(src\/|App\.tsx$|index\.js$|app\.json$)/
const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/
/** Babel inserts imports of these helpers into the code that it compiles. */
const BABEL_HELPERS_PACKAGE = '@babel/runtime'

/** Returns the sourcePaths, relative to the project root, that are neither app code nor from a runtime package. */
export const findForbiddenSources = (
    sourcePaths: string[],
    devPackageNames: string[],
): string[] =>
    sourcePaths.filter(sourcePath => {
        if (!sourcePath.startsWith('node_modules/'))
            return !APP_SOURCE_PATTERN.test(sourcePath)
        const packageName = sourcePath.match(PACKAGE_NAME_PATTERN)?.[1] ?? ''
        return (
            packageName !== BABEL_HELPERS_PACKAGE &&
            devPackageNames.includes(packageName)
        )
    })
