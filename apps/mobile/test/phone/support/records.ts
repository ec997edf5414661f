import { waitFor } from '@testing-library/react-native';
import { fill, foundTeam, launchAs, press } from './phone';

/** Signs in, and opens the editor on a new record that lacks only its media. */
export async function startRecord() {
  const admin = await foundTeam();
  await admin.addUnit({ name: 'Loader 7' });
  await launchAs(admin);
  await press(/^Loader 7,/);
  await press('New installation');
  await fill({ Title: 'Reversing camera', 'Site name': 'North pit' });
  await press('Add step');
  return admin;
}

/** The team's only record, once the server's copy has these fields. */
export function recordOnServer(member, fields) {
  return waitFor(async () => {
    const records = await member.rows('installation');
    expect(records).toMatchObject([fields]);
    return records[0];
  });
}
