// A Firestore project of their own lets these tests load altered rules, and
// write freely, without disturbing other tests or running triggers.
process.env.EMULATED_PROJECT = 'demo-lampwalk-rules';
