import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { getCalendars, getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { dialer } from './dialer';
import { filePicker } from './filePicker';
import { printing } from './printing';
import { readDeviceLocale } from './readDeviceLocale';
import { sharing } from './sharing';

// expo-file-system runs on the in-memory file system that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

const BACKUP = { fileName: 'backup.json', mimeType: 'application/json', content: '{"rate":"₹"}' };
const PAYSLIP = { fileName: 'payslip.pdf', html: '<p>June</p>' };

function createCachedFile(directoryName, fileName, content) {
  const file = new File(Paths.cache, directoryName, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(content);
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

afterEach(async () => {
  jest.restoreAllMocks();
  await sharing.deleteCachedFiles();
});

describe('sharing', () => {
  test('the file is complete when the share sheet opens', async () => {
    let sharedContent;
    shareAsync.mockImplementationOnce(async (uri) => {
      sharedContent = new File(uri).textSync();
    });
    await sharing.shareFile(BACKUP);
    expect(sharedContent).toBe('{"rate":"₹"}');
  });

  test('a refused share sheet is a sharingFailed error', async () => {
    shareAsync.mockRejectedValueOnce(new Error('another share request is being processed'));
    expect(await sharing.shareFile(BACKUP)).toEqual({
      ok: false,
      error: { code: 'sharingFailed' },
    });
  });

  test.each([
    [23, true],
    [25, false],
  ])('after a share %i hours later, the earlier file exists: %s', async (hourCount, expected) => {
    await sharing.shareFile(BACKUP);
    const earlierFile = getSharedFile();
    jest.spyOn(Date, 'now').mockReturnValue(earlierFile.lastModified + hourCount * 3_600_000);
    await sharing.shareFile({ ...BACKUP, fileName: 'later.json' });
    expect(earlierFile.exists).toBe(expected);
  });

  test.each(['Share', 'Print', 'DocumentPicker'])('deleteCachedFiles empties %s', async (name) => {
    const file = createCachedFile(name, 'copy', 'wages');
    await sharing.deleteCachedFiles();
    expect(file.exists).toBe(false);
  });
});

describe('printing', () => {
  beforeEach(() => {
    printToFileAsync.mockImplementation(async () => createCachedFile('Print', '1f0c.pdf', '%PDF'));
  });

  test('the PDF is shared under the requested name', async () => {
    await printing.sharePdf(PAYSLIP);
    expect(getSharedFile()).toMatchObject({ name: 'payslip.pdf', exists: true });
  });

  test('the text size does not follow the system font size', async () => {
    await printing.sharePdf(PAYSLIP);
    expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
  });

  test('the same name can be shared twice', async () => {
    await printing.sharePdf(PAYSLIP);
    jest.spyOn(Date, 'now').mockReturnValue(getSharedFile().lastModified);
    expect((await printing.sharePdf(PAYSLIP)).ok).toBe(true);
  });
});

describe('filePicker', () => {
  async function pickCachedFile(file) {
    getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri }] });
    return (await filePicker.pickFile()).value;
  }

  test('cancelling gives null', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await filePicker.pickFile()).toEqual({ ok: true, value: null });
  });

  test('readBytes returns the content', async () => {
    const pickedFile = await pickCachedFile(createCachedFile('DocumentPicker', 'a.json', '{}'));
    expect([...(await pickedFile.readBytes()).value]).toEqual([123, 125]);
  });

  test('deleteCopy deletes the cached copy', async () => {
    const cachedCopy = createCachedFile('DocumentPicker', 'a.json', '{}');
    (await pickCachedFile(cachedCopy)).deleteCopy();
    expect(cachedCopy.exists).toBe(false);
  });
});

describe('dialer', () => {
  test('opens a tel link', async () => {
    // Android 11 and later answer false although a dialer exists.
    Linking.canOpenURL.mockResolvedValue(Platform.OS === 'ios');
    Linking.openURL.mockResolvedValue(true);
    await dialer.callNumber('+919876543210');
    expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+919876543210');
  });

  test('a device without a dialer is a dialerUnavailable error', async () => {
    Linking.canOpenURL.mockResolvedValue(false);
    Linking.openURL.mockRejectedValue(new Error('no handler'));
    expect(await dialer.callNumber('12345')).toEqual({
      ok: false,
      error: { code: 'dialerUnavailable' },
    });
  });

  if (Platform.OS === 'ios') {
    test('cancelling the call prompt is not an error', async () => {
      Linking.canOpenURL.mockResolvedValue(true);
      Linking.openURL.mockRejectedValue(new Error('unable to open URL'));
      expect((await dialer.callNumber('12345')).ok).toBe(true);
    });
  }
});

describe('readDeviceLocale', () => {
  function readLocale({ firstWeekday = null, ...locale }) {
    getLocales.mockReturnValue([locale]);
    getCalendars.mockReturnValue([{ firstWeekday }]);
    return readDeviceLocale();
  }

  test.each([
    [1, 0],
    [2, 1],
    [null, 1],
  ])('firstWeekday %s gives weekStart %i', (firstWeekday, expectedWeekStart) => {
    expect(readLocale({ firstWeekday }).weekStart).toBe(expectedWeekStart);
  });

  test('a group separator equal to the decimal separator is replaced', () => {
    expect(readLocale({ decimalSeparator: ',', digitGroupingSeparator: ',' }).groupSeparator).toBe(
      '.',
    );
  });
});
