export const DELETION_WORDS = {
  deletionLead: {
    en: 'People ask from Profile in the app. You see what goes and what stays before you complete a request.',
    id: 'Permintaan diajukan dari Profil di aplikasi. Anda melihat apa yang dihapus dan yang tetap ada sebelum menyelesaikannya.',
  },
  open: { en: 'Waiting', id: 'Menunggu' },
  done: { en: 'Completed', id: 'Selesai' },
  person: { en: 'Person', id: 'Pemohon' },
  asked: { en: 'Asked on', id: 'Diajukan' },
  erasedAccount: { en: 'Erased account', id: 'Akun yang dihapus' },
  none_open: { en: 'No request is waiting', id: 'Tidak ada permintaan yang menunggu' },
  none_openHelp: {
    en: 'A new request appears here, with a count beside the menu.',
    id: 'Permintaan baru akan tampil di sini, dengan jumlahnya di menu.',
  },
  none_done: { en: 'No request has been completed', id: 'Belum ada permintaan yang selesai' },
  none_doneHelp: {
    en: 'Completed requests are listed here, without the person’s name.',
    id: 'Permintaan yang selesai tercantum di sini, tanpa nama pemohon.',
  },
  goes: { en: 'What goes', id: 'Yang dihapus' },
  stays: { en: 'What stays', id: 'Yang tetap ada' },
  accountGoes: {
    en: 'The account, with its name and email',
    id: 'Akun, beserta nama dan emailnya',
  },
  accountGoesHelp: {
    en: 'The person is signed out everywhere.',
    id: 'Pemohon dikeluarkan dari semua perangkat.',
  },
  fieldsGo: {
    en: 'Owner names, ID numbers, contact names and notes',
    id: 'Nama pemilik, NIK, nama kontak, dan catatan',
  },
  fieldsGoHelp: {
    en: 'From all their records, and from the audit trail.',
    id: 'Dari semua datanya, juga dari jejak audit.',
  },
  labelsStay: { en: 'Labels that were issued', id: 'Label yang sudah diterbitkan' },
  labelsStayHelp: {
    en: 'They still verify, and show the orchard’s and packing house’s names.',
    id: 'Tetap dapat diverifikasi, dengan nama kebun dan rumah kemasnya.',
  },
  decisionsStay: { en: 'QC decisions', id: 'Keputusan QC' },
  decisionsStayHelp: {
    en: 'Each keeps the name of the officer who made it.',
    id: 'Nama petugas yang memutuskan tetap tercantum.',
  },
  count_orchards: { en: '1 orchard|{{count}} orchards', id: '{{count}} kebun' },
  count_lots: { en: '1 harvest lot|{{count}} harvest lots', id: '{{count}} lot panen' },
  count_photos: { en: '1 photo|{{count}} photos', id: '{{count}} foto' },
  count_packing_houses: {
    en: '1 packing house|{{count}} packing houses',
    id: '{{count}} rumah kemas',
  },
  count_shipments: { en: '1 shipment|{{count}} shipments', id: '{{count}} pengiriman' },
  shipped: { en: 'Shipment record', id: 'Bukti pengiriman' },
  held: { en: 'On hold', id: 'Ditahan' },
  understood: {
    en: 'I understand that this cannot be undone',
    id: 'Saya paham bahwa tindakan ini tidak dapat dibatalkan',
  },
  erase: { en: 'Erase this person’s data', id: 'Hapus data orang ini' },
  erased: { en: 'The data has been erased', id: 'Data telah dihapus' },
  erasedHelp: {
    en: 'Asked on {{asked}} and completed on {{completed}}. Other phones drop the data at their next sync.',
    id: 'Diajukan {{asked}} dan diselesaikan {{completed}}. Ponsel lain menghapus datanya pada sinkronisasi berikutnya.',
  },
};
