{{template "header" "গোপনীয়তা নীতি · Privacy policy"}}
<section>
  <h1>গোপনীয়তা নীতি</h1>
  <p>ময়না পরিচালনা করে {{.OperatorName}}। আমরা আপনার তথ্য বিক্রি করি না। <a href="#en" lang="en">Read in English</a></p>
  <h2>আমরা যা রাখি</h2>
  <ul>
    <li>সাইন ইন করলে: আপনার ইমেইল, নাম, পড়ার অগ্রগতি, ভুল, বুকমার্ক, ব্যাজ ও সেটিংস। অতিথির অগ্রগতি শুধু ফোনেই থাকে।</li>
    <li>শিক্ষককে করা প্রশ্ন ও তার উত্তর, শব্দের অনুরোধ এবং রিপোর্ট। অনুরোধ, রিপোর্ট ও রিপোর্ট করা উত্তর আমাদের সম্পাদকেরা পড়তে পারেন।</li>
    <li>সাবস্ক্রিপশন নিলে: স্টোরের দেওয়া কেনার নম্বর ও মেয়াদ। আপনার কার্ড বা পেমেন্টের তথ্য আমরা পাই না।</li>
    <li>অপব্যবহার ঠেকাতে আপনার আইপি ঠিকানা, সর্বোচ্চ এক ঘণ্টা। সাইন-ইন কোডের সঙ্গে এর একটি সাংকেতিক রূপ সর্বোচ্চ দুই দিন থাকে।</li>
  </ul>
  <h2>অন্যরা যা দেখে</h2>
  <p>লিগে অন্য শিক্ষার্থীরা আপনার নাম, অবস্থান ও সপ্তাহের XP দেখে। আপনার ইমেইল তারা দেখে না। অ্যাপ চালু হলে Firebase Crashlytics-এ একটি এলোমেলো আইডি, ফোনের মডেল ও অ্যাপের সংস্করণ যায়। ত্রুটি হলে তার বিবরণও যায়; তাতে আপনার ইমেইল বা লেখা থাকে না।</p>
  <h2>মাইক্রোফোন</h2>
  <p>আপনি মাইকের বোতামে চাপ দিলে তবেই অ্যাপ আপনার কথা রেকর্ড করে। রেকর্ড ফোনেই থাকে, আর পাতা ছাড়লে মুছে যায়। কোন শব্দ শোনা গেল, সেটাও ফোন নিজেই মেলায়; যে ফোন তা পারে না, সেখানে মেলানো হয় না। আপনার কণ্ঠ বা তার লেখা রূপ আমাদের বা অন্য কারও কাছে যায় না। কোন অনুশীলন করলেন আর কয়টি বাক্য বললেন, শুধু সেটুকু অগ্রগতির সঙ্গে থাকে।</p>
  <h2>অভিধান ও আপনার নিজের লেখা</h2>
  <p>পড়ার জন্য যে লেখা অ্যাপে বসান বা শেয়ার করেন, তা ফোনেই থাকে। অভিধান নামানো না থাকলে, যে শব্দে চাপ দেন, অর্থ আনতে শুধু সেটি আমাদের সার্ভারে যায়। তার সঙ্গে আশপাশের শব্দ বা আপনার অ্যাকাউন্টের তথ্য যায় না, আর শব্দটি আমরা জমা রাখি না। অভিধান নামানো থাকলে অর্থ ফোনেই খোঁজা হয়।</p>
  <h2>বিজ্ঞাপন</h2>
  <p>বিজ্ঞাপন আসে আমাদের নিজের সার্ভার থেকে। কতবার দেখা ও চাপা হলো, শুধু সেটুকু গোনা হয়; কে দেখল, তা নয়।</p>
  <h2>তথ্য মুছে ফেলা</h2>
  <p>অ্যাপের সেটিংস থেকে বা <a href="/delete-account">এই পাতায়</a> অ্যাকাউন্ট মুছতে পারেন। তথ্য সঙ্গে সঙ্গে মুছে যায়, আর ব্যাকআপ থেকে ৩০ দিনের মধ্যে। সাবস্ক্রিপশন নেই এমন অতিথির তথ্য ১৮০ দিন ব্যবহার না হলে মুছে যায়। অভিভাবকেরাও সন্তানের তথ্য মুছতে আমাদের লিখতে পারেন।</p>
</section>
<section id="en" lang="en">
  <h1>Privacy policy</h1>
  <p>Moyna is run by {{.OperatorName}}. We do not sell your data.</p>
  <h2>What we keep</h2>
  <ul>
    <li>If you sign in: your email address, name, progress, mistakes, bookmarks, badges and settings. A guest's progress stays on the phone.</li>
    <li>Your questions to the teacher and its replies, your word requests and your reports. Our editors can read requests, reports and reported replies.</li>
    <li>If you subscribe: the store's purchase number and its end date. We never receive your card or payment details.</li>
    <li>Your IP address, for one hour at most, to prevent abuse. A scrambled form of it stays with a sign-in code for two days at most.</li>
  </ul>
  <h2>What others see</h2>
  <p>Other learners see your name, rank and weekly XP in the League. They do not see your email address. At launch the app sends Firebase Crashlytics a random installation id, the phone's model and the app's version. If the app fails, a report goes there too, without your email address or anything you wrote.</p>
  <h2>The microphone</h2>
  <p>The app records only after you tap the microphone button. A recording stays on your phone, and is deleted when you leave the page. The phone itself works out which words were heard; on a phone that cannot, no words are checked. Neither your voice nor its transcript goes to us or to anyone else. Your progress holds only what you practised and how many lines you said.</p>
  <h2>The dictionary and your own texts</h2>
  <p>A text that you paste or share for reading stays on your phone. Until you download the dictionary, each word that you tap goes to our server for its meaning. It goes without the words around it and without your account, and we do not store it. With the dictionary, the phone finds meanings itself.</p>
  <h2>Ads</h2>
  <p>Ads come from our own server. We count how often each is seen and tapped, and not by whom.</p>
  <h2>Deleting your data</h2>
  <p>Delete your account in the app's Settings or <a href="/delete-account">on this page</a>. Your data is removed at once, and from backups within 30 days. A guest without a subscription is removed after 180 days without use. A parent can also write to us to have a child's data removed.</p>
</section>
{{template "footer" .}}
