// pbf 3 ships no types. It has the interface that @mapbox/vector-tile reads.
declare module 'pbf' {
  const Pbf: new (bytes: Uint8Array) => never;
  export default Pbf;
}
