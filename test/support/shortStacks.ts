// Firestore's SDKs take a stack trace with each request, and Jest looks up every frame of it in a
// source map. To save that time, these traces keep only the two nearest frames of Tilia's own code.
const FIRESTORE = /node_modules.(@google-cloud|@grpc|@firebase|google-gax)/;

const withSourceMaps = Error.prepareStackTrace;
const isOwn = (frame) => frame.getFileName()?.endsWith('.ts');

Error.prepareStackTrace = (error, frames) => {
  const isOfRequest = !error.message && FIRESTORE.test(frames[0]?.getFileName());
  return withSourceMaps(error, isOfRequest ? frames.filter(isOwn).slice(0, 2) : frames);
};
