import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesProvider';
import { parsePacket } from '../../parser';
import { selectSettings } from '../../store';

/** Holds the photo of each side of one packet, and reads them into fields. */
export const usePacketScan = () => {
  const { textRecognizer, crashReporter } = useServices();
  const { lastFrostDate, firstFrostDate } = useSelector(selectSettings);
  const [photoBySide, setPhotoBySide] = useState({});

  // A photo that cannot be recognized counts as one without text.
  const recognizeLines = uri =>
    textRecognizer.recognizeLines(uri).catch(error => {
      crashReporter.recordError(error);
      return [];
    });

  // Recognition starts at once, while the grower turns the packet over.
  const setPhoto = (side, uri) => {
    const photo = uri ? { uri, linesPromise: recognizeLines(uri) } : undefined;
    setPhotoBySide(previous => ({ ...previous, [side]: photo }));
  };

  const readFields = async () =>
    parsePacket({
      frontLines: await photoBySide.front.linesPromise,
      backLines: (await photoBySide.back?.linesPromise) ?? [],
      lastFrostDate,
      firstFrostDate,
    });

  return {
    photoUris: { front: photoBySide.front?.uri, back: photoBySide.back?.uri },
    setPhoto,
    readFields,
  };
};
