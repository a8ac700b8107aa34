declare module '@env' {
    export const TALLGRASS_API_URL: string | undefined
}
