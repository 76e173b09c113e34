import { useState, type ReactElement } from 'react';
import { PhotoStep } from '@/components/scan/PhotoStep';
import { ReadStep } from '@/components/scan/ReadStep';
import type { Photo } from '@/device/photo';

export default function ScanScreen(): ReactElement {
  const [photo, setPhoto] = useState<Photo>();
  return photo ? (
    <ReadStep photo={photo} onDiscard={() => setPhoto(undefined)} />
  ) : (
    <PhotoStep onChosen={setPhoto} />
  );
}
