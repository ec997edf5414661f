import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Share } from 'react-native';
import { media, pictureFile } from './support/media';
import { printing } from './support/printing';
import { fill, press } from './support/phone';
import { startRecord } from './support/records';

const mockMail = { hasAccount: false, messages: [] };
jest.mock('expo-mail-composer/build/ExpoMailComposer', () => ({
  isAvailableAsync: async () => mockMail.hasAccount,
  async composeAsync(message) {
    if (!mockMail.hasAccount) throw new Error('Mail services are not available.');
    mockMail.messages.push(message);
    return { status: 'cancelled' };
  },
}));

async function openRecord({ hasAccount }) {
  Object.assign(mockMail, { hasAccount, messages: [] });
  await startRecord();
  await press('Add detail');
  await fill({ Label: 'Harness part no.', Value: 'HX-220' });
  media.picks = [{ type: 'image', uri: pictureFile({ width: 800, height: 600 }) }];
  await press('Choose from gallery');
  await press('Submit');
  await press(/^Reversing camera,/);
}

async function expectRecordPdf(file) {
  expect(file.name).toBe('Loader-7-Reversing-camera.pdf');
  // iOS prints no image that is not inline.
  expect(await file.text()).toMatch(
    /Harness part no\..*HX-220.*<img alt="Photo 1\.1" src="data:image\/jpeg;base64,\w/s,
  );
}

test('9. E-mail without an account', async () => {
  await openRecord({ hasAccount: false });
  await press('E-mail');
  await waitFor(() => expect(printing.shared).toMatchObject([{ mimeType: 'application/pdf' }]));
  await expectRecordPdf(printing.shared[0].file);
});

test('with an account E-mail attaches the PDF, and Export PDF and a link still go to the share sheet', async () => {
  await openRecord({ hasAccount: true });
  await press('E-mail');
  await waitFor(() => expect(mockMail.messages).toMatchObject([{ subject: 'Loader 7 - Reversing camera' }]));
  await expectRecordPdf(new File(mockMail.messages[0].attachments[0]));
  expect(printing.shared).toEqual([]);

  await press('Export PDF');
  await waitFor(() => expect(printing.shared).toHaveLength(1));
  await expectRecordPdf(printing.shared[0].file);

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Share link');
  await press('Send link');
  expect(share).toHaveBeenCalledWith({ message: screen.getByText(/\/share\//).props.children });
});
