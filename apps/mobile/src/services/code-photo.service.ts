import { launchImageLibraryAsync } from 'expo-image-picker';
import { readCodesInPhoto } from './code-reader.service';

/** Undefined if the user picks nothing. The system's picker needs no permission. */
export async function readCodesInPickedPhoto(): Promise<string[] | undefined> {
  const photo = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  return photo && readCodesInPhoto(photo.uri);
}
