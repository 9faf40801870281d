import { explain, isKnownCode, type Cause, type Params } from '@runut/domain/problem/problem';
import { phrase, type Bilingual, type ConsoleLanguage } from '../console/language';

/** What can be wrong with a file, beyond what a form's field can. Translations are model-written. */
const IMPORT_PROBLEMS = {
  no_file: {
    en: 'Choose a CSV or XLSX file.',
    id: 'Pilih berkas CSV atau XLSX.',
  },
  file_too_large: {
    en: 'The file is larger than {{megabytes}} MB. Remove pictures and other sheets, or split it.',
    id: 'Berkas lebih besar dari {{megabytes}} MB. Hapus gambar dan lembar lain, atau pecah berkasnya.',
  },
  workbook_too_large: {
    en: 'The workbook holds far more than an import can. Copy just the table into a new workbook.',
    id: 'Isi buku kerja jauh melebihi batas impor. Salin tabelnya saja ke buku kerja baru.',
  },
  unreadable_workbook: {
    en: 'This workbook cannot be read. Save it again as XLSX or CSV, without a password.',
    id: 'Buku kerja ini tidak dapat dibaca. Simpan ulang sebagai XLSX atau CSV, tanpa kata sandi.',
  },
  unreadable_csv: {
    en: 'The file cannot be read as CSV from row {{row}} on. Look there for a quotation mark that is not closed.',
    id: 'Berkas tidak dapat dibaca sebagai CSV mulai baris {{row}}. Periksa tanda kutip yang belum ditutup di sana.',
  },
  no_header: {
    en: 'No row of column headings was found. A CSV or XLSX file needs these: {{columns}}.',
    id: 'Baris judul kolom tidak ditemukan. Berkas CSV atau XLSX harus memuat: {{columns}}.',
  },
  missing_columns: {
    en: 'The headings in row {{row}} lack: {{columns}}.',
    id: 'Judul kolom di baris {{row}} belum memuat: {{columns}}.',
  },
  repeated_column: {
    en: 'The columns “{{first}}” and “{{second}}” mean the same. Remove or rename one.',
    id: 'Kolom “{{first}}” dan “{{second}}” sama artinya. Hapus atau ganti nama salah satunya.',
  },
  several_sheets: {
    en: 'The sheets “{{first}}” and “{{second}}” both hold such a table. Keep the rows to import on one sheet.',
    id: 'Lembar “{{first}}” dan “{{second}}” sama-sama berisi tabel ini. Satukan baris yang akan diimpor dalam satu lembar.',
  },
  no_rows: {
    en: 'There are no rows below the headings.',
    id: 'Tidak ada baris di bawah judul kolom.',
  },
  too_many_rows: {
    en: 'The file has more than {{max}} rows. Split it into smaller files.',
    id: 'Berkas berisi lebih dari {{max}} baris. Pecah menjadi beberapa berkas.',
  },
  extra_cells: {
    en: 'This row has more cells than there are headings. Put quotation marks around a value that holds the separator.',
    id: 'Sel di baris ini lebih banyak daripada judul kolom. Beri tanda kutip pada nilai yang memuat tanda pemisah.',
  },
  mostly_empty: {
    en: 'Most of this row is empty. Complete it, or delete it if it is a note or a signature.',
    id: 'Sebagian besar baris ini kosong. Lengkapi, atau hapus jika hanya catatan atau tanda tangan.',
  },
  not_utf8: {
    en: 'A character here cannot be read, because the file is not UTF-8. Save it as “CSV UTF-8” or XLSX.',
    id: 'Ada karakter yang tidak terbaca karena berkas bukan UTF-8. Simpan sebagai “CSV UTF-8” atau XLSX.',
  },
  became_a_date: {
    en: 'The spreadsheet turned this into a date. Format the column as Text and type it again.',
    id: 'Aplikasi lembar kerja mengubahnya menjadi tanggal. Ubah format kolom menjadi Teks lalu ketik ulang.',
  },
  formula_error: {
    en: 'This is a formula’s error, not a value.',
    id: 'Ini galat rumus, bukan nilai.',
  },
  rounded_id: {
    en: 'The spreadsheet has rounded this number: it keeps only 15 digits. Format the column as Text and type it again from the original.',
    id: 'Nomor ini sudah dibulatkan oleh aplikasi lembar kerja, yang hanya menyimpan 15 digit. Ubah format kolom menjadi Teks lalu ketik ulang dari dokumen aslinya.',
  },
  other_unnamed: {
    en: 'Name the fruit in a column headed “Other commodity”.',
    id: 'Tuliskan nama buahnya di kolom berjudul “Komoditas lain”.',
  },
  not_a_province: {
    en: 'Use a province’s name or code, such as Sulawesi Tengah or ST.',
    id: 'Gunakan nama atau kode provinsi, misalnya Sulawesi Tengah atau ST.',
  },
  not_a_pair: {
    en: 'Enter latitude and longitude, such as -0.8123, 120.1765.',
    id: 'Masukkan lintang dan bujur, misalnya -0,8123; 120,1765.',
  },
  outside_indonesia: {
    en: 'Its coordinates, {{point}}, lie outside Indonesia. Check them before importing.',
    id: 'Koordinatnya, {{point}}, berada di luar Indonesia. Periksa sebelum mengimpor.',
  },
  repeated_row: {
    en: 'Row {{row}} has this too.',
    id: 'Sudah tercantum di baris {{row}}.',
  },
  unknown_operator: {
    en: 'No account has this email. Create or import the account first.',
    id: 'Belum ada akun dengan email ini. Buat atau impor akunnya dahulu.',
  },
  not_an_operator: {
    en: 'This account is not an active orchard operator.',
    id: 'Akun ini bukan operator kebun yang aktif.',
  },
  kept_as_is: {
    en: 'Runut already has this record with another value here, and keeps its own.',
    id: 'Data ini sudah ada di Runut dengan nilai lain, dan nilai di Runut tidak diubah.',
  },
} satisfies Record<string, Bilingual>;

export interface ImportCause {
  code: Cause['code'] | keyof typeof IMPORT_PROBLEMS;
  params?: Params;
}

export const explainCause = ({ code, params }: ImportCause, language: ConsoleLanguage): string =>
  isKnownCode(code)
    ? explain({ code, params }, language)
    : phrase(IMPORT_PROBLEMS[code], language, params);

/** A file that cannot be read as a table at all. */
export class FileRefusal extends Error {
  readonly reason: ImportCause;

  constructor(code: ImportCause['code'], params?: Params) {
    super(explainCause({ code, params }, 'en'));
    this.reason = { code, params };
  }
}
