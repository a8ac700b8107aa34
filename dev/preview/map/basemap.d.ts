declare module 'virtual:basemap' {
    const geoJsonText: string
    export default geoJsonText
}
