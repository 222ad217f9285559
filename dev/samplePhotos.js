const SAMPLES_PATH = '/preview/samples';

const getSortKey = fileName => fileName.replace('-front', '-a');

/** Resolves to [{fileName, uri}], with each packet's front before its back. */
export const loadSamplePhotos = async () => {
  const response = await fetch(SAMPLES_PATH);
  const fileNames = await response.json();
  return fileNames
    .sort((first, second) =>
      getSortKey(first).localeCompare(getSortKey(second)),
    )
    .map(fileName => ({
      fileName,
      uri: `${location.origin}${SAMPLES_PATH}/${fileName}`,
    }));
};
